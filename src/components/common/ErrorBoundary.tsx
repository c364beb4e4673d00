import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../services/api';
import { offlineCacheCleared } from '../../store/cache/offlineCacheSlice';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Offers a restart in place of the blank screen that follows a render error. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return (
        <RestartPrompt onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

function RestartPrompt({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function handleRestart(): void {
    // A cached response that caused the error would cause it again.
    dispatch(offlineCacheCleared());
    dispatch(api.util.resetApiState());
    onRestart();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('crash.restart'),
          icon: 'refresh',
          onPress: handleRestart,
        }}
      />
    </Screen>
  );
}
