import type { Tone } from '@/theme/colors';

import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  isTitleHidden?: boolean;
  actions: MenuAction[];
  /** Also called before the chosen action's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  function runAction(action: MenuAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup isPlain>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} onPress={() => runAction(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
