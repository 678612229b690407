import { AppText, type AppTextProps } from './AppText';

export function Caption(props: AppTextProps): React.ReactNode {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}
