import { Component, type ErrorInfo, type ReactNode } from 'react';
import { t } from '../localization/translate';
import type { ErrorLog } from '../stores/errorLog';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

/** Recovery remounts `children` only. The stores, and with them any unsaved writes, are kept. */
export class RenderErrorBoundary extends Component<
  { children: ReactNode; errorLog: ErrorLog },
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown, { componentStack }: ErrorInfo) {
    this.props.errorLog.recordError('render', error, componentStack);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          mood="worried"
          title={t('errors.renderTitle')}
          message={t('errors.renderMessage')}
        >
          <Button
            label={t('errors.renderAction')}
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
