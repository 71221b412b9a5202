import type { Tone } from '../../../theme/colors';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  tone?: Tone;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps extends Omit<BottomSheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function handleActionPress(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : undefined}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : action.tone}
            hasChevron={false}
            onPress={() => handleActionPress(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
