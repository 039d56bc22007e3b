import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../constants/theme';
import * as icons from './icons';
import { StateMessage } from './StateMessage';

type Props = PropsWithChildren<{ onError(): void }>;

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <CrashMessage onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashMessage({ onRestart }: { onRestart(): void }) {
  return (
    <View style={useStyles().screen}>
      <StateMessage
        icon={icons.TriangleAlert}
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
