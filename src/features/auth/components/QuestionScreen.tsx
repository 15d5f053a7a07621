import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

export interface QuestionScreenProps {
  header?: ReactNode;
  title: string;
  subtitle: ReactNode;
  action: ButtonProps;
  /** Shown above the action. */
  actionHint?: string;
  /** A failure that belongs to no field. */
  error?: string;
  children: ReactNode;
}

/** The frame of the sign-in and setup screens: one question, one action. */
export function QuestionScreen({
  header = <ScreenHeader />,
  title,
  subtitle,
  action,
  actionHint,
  error,
  children,
}: QuestionScreenProps) {
  return (
    <Screen
      header={header}
      gutter={spacing.xl}
      footer={
        <>
          <FieldError message={error} />
          {actionHint !== undefined && (
            <Text variant="footnote" color="textSecondary" align="center">
              {actionHint}
            </Text>
          )}
          <Button {...action} />
        </>
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
