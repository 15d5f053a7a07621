import type { BlockedUser } from '../../../api/blocks';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useDateFormatters } from '../../../context/RuntimeContext';
import { useConfirmUnblock } from '../hooks/useConfirmUnblock';

export function BlockedMemberRow({ block }: { block: BlockedUser }) {
  const { formatDate } = useDateFormatters();
  const name = block.displayName ?? 'Nearish member';
  const { confirmUnblock, isPending } = useConfirmUnblock(block.userId, name);
  return (
    <ListRow
      leading={<Avatar name={name} size={48} />}
      title={name}
      subtitle={`Since ${formatDate(block.createdAt)}`}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${name}`}
          variant="secondary"
          size="sm"
          isLoading={isPending}
          onPress={confirmUnblock}
        />
      }
    />
  );
}
