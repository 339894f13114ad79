import { getErrorMessage } from '../../constants/refusals';
import { usePrintPoster } from '../../hooks/usePrint';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PrintCard } from './PrintCard';

export function PosterCard() {
  const { mutate: printPoster, isPending, error } = usePrintPoster();
  return (
    <PrintCard
      icon="qr-code-outline"
      title="Invitation poster"
      description="The join code and its QR code, for the entrance."
    >
      <Notice message={error && getErrorMessage(error)} />
      <Button
        variant="secondary"
        icon="print-outline"
        label="Print poster"
        pending={isPending}
        onPress={() => printPoster()}
      />
    </PrintCard>
  );
}
