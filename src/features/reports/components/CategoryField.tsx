import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';

import type { ReportCategory } from '../../../api/reports';
import { Banner } from '../../../components/Banner';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { Section } from '../../../components/Section';
import { useGateways } from '../../../context/RuntimeContext';
import { EmergencyCallSheet } from '../../safety/components/EmergencyCallSheet';
import { CATEGORIES, CATEGORY_LABELS } from '../lib/reportRules';

interface CategoryFieldProps {
  category: ReportCategory | null;
  error?: string;
  onChange(category: ReportCategory): void;
}

export function CategoryField({
  category,
  error,
  onChange,
}: CategoryFieldProps) {
  const gateways = useGateways();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Section title="Category">
      <ChipGroup role="radiogroup" aria-label="Category">
        {CATEGORIES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={CATEGORY_LABELS[option]}
            isSelected={option === category}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
      {category === 'threat' && (
        <Banner
          icon={Phone}
          color="dangerText"
          title="In danger right now?"
          message="A report doesn’t reach the police."
          action={{
            label: 'Emergency Call',
            onPress: () => setIsSheetVisible(true),
          }}
        />
      )}
      <EmergencyCallSheet
        gateways={gateways}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
