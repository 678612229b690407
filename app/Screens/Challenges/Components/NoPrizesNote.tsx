import { Caption } from '@Components/Caption';

export function NoPrizesNote(): React.ReactNode {
  return <Caption align="center">Challenges are just for fun. There are no cash prizes.</Caption>;
}
