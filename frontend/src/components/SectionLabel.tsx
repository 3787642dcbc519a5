import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }) {
  return (
    <AppText role="heading" variant="label" color="textSecondary">
      {label}
    </AppText>
  );
}
