import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Menu,
  MenuOption,
  MenuOptions,
  MenuTrigger,
} from 'react-native-popup-menu';
import {themedStyles} from '../context/lookContext';
import {shadows, TOUCH_TARGET, type ColorName} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export interface NamedAction {
  icon: IconName;
  label: string;
  onPress(): void;
  danger?: boolean;
}

interface Props {
  actions: NamedAction[];
  label?: string;
  color?: ColorName;
}

export function ActionMenu({actions, label, color = 'muted'}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Menu>
      <MenuTrigger
        customStyles={{
          TriggerTouchableComponent: Tappable,
          triggerTouchable: {'aria-label': label ?? t('common.more')},
          triggerWrapper: styles.trigger,
        }}>
        <Icon name="ellipsis-vertical" color={color} />
      </MenuTrigger>
      <MenuOptions
        customStyles={{
          OptionTouchableComponent: Tappable,
          optionsContainer: styles.menu,
          optionWrapper: styles.option,
        }}>
        {actions.map(action => (
          <MenuOption
            key={action.label}
            onSelect={() => {
              action.onPress();
            }}>
            <Icon
              name={action.icon}
              color={action.danger ? 'danger' : 'primary'}
            />
            <Txt kind="strong" color={action.danger ? 'danger' : 'text'}>
              {action.label}
            </Txt>
          </MenuOption>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    trigger: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    menu: {
      width: 260,
      paddingVertical: 6,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 48,
      paddingHorizontal: 16,
    },
  }),
);
