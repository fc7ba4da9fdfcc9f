import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {EmptyState} from './EmptyState';

function WayBack({onRestart}: {onRestart(): void}) {
  const {t} = useTranslation();
  return (
    <View style={useStyles().page}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{label: t('common.crash.action'), onPress: onRestart}}
      />
    </View>
  );
}

/** After an unexpected error, offers to start the screens afresh. */
export class CrashBoundary extends Component<
  PropsWithChildren<{onRestart(): void}>
> {
  override state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  restart = () => {
    this.props.onRestart();
    this.setState({crashed: false});
  };

  override render() {
    return this.state.crashed ? (
      <WayBack onRestart={this.restart} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    page: {
      flex: 1,
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  }),
);
