import { Component, type ReactNode } from 'react';
import { t } from '../localization/translate';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

/** Recovery remounts `children` only. The stores, and with them any unsaved writes, are kept. */
export class RenderErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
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
