import {useEffect, useState} from 'react';
import {BackHandler, Platform, Pressable, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {themedStyles} from '../context/lookContext';
import {shadows} from '../theme/theme';
import type {NamedAction} from './ActionMenu';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

type Props = {label: string} & ({onPress(): void} | {actions: NamedAction[]});

/** The round button at the foot of a screen. Given actions, it fans them out. */
export function AddButton(props: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const fans = 'actions' in props;

  useEffect(() => {
    if (open && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setOpen(false);
        return true;
      });
      return () => listener.remove();
    }
  }, [open]);

  return (
    <>
      {open && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => setOpen(false)}
          style={styles.scrim}
        />
      )}
      <View accessibilityViewIsModal={open} style={styles.corner}>
        {open &&
          fans &&
          props.actions.map(action => (
            <Animated.View
              key={action.label}
              entering={FadeInDown.duration(160)}>
              <Tappable
                onPress={() => {
                  setOpen(false);
                  action.onPress();
                }}
                style={styles.action}>
                <Txt kind="strong">{action.label}</Txt>
                <Icon name={action.icon} color="primary" />
              </Tappable>
            </Animated.View>
          ))}
        <Tappable
          aria-label={props.label}
          aria-expanded={fans ? open : undefined}
          onPress={() => (fans ? setOpen(!open) : props.onPress())}
          style={styles.circle}>
          <Icon name={open ? 'close' : 'add'} size={30} color="onFill" />
        </Tappable>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    scrim: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.85,
      backgroundColor: colors.background,
    },
    corner: {
      position: 'absolute',
      right: 20,
      bottom: 20,
      maxWidth: '88%',
      alignItems: 'flex-end',
      gap: 12,
    },
    circle: {
      width: 60,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 30,
      backgroundColor: colors.primaryFill,
      boxShadow: shadows.floating,
    },
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 52,
      paddingHorizontal: 20,
      borderRadius: 26,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
  }),
);
