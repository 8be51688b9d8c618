import { phrase } from '@smart-community/core/phrase';
import { Component, type ReactNode } from 'react';
import { ActionButton } from './Buttons';
import { WhileLoading } from './on-demand';
import { Page } from './Page';
import { Message, Spinner } from './States';

const spinner = <Spinner />;

interface CrashGuardProps {
  /** A broken part of a page is left out. A broken page says so. */
  isPart?: boolean;
  children: ReactNode;
}

/** Keeps one feature's crash, or its code still loading, from taking the doors off the screen. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed)
      return <WhileLoading value={this.props.isPart ? null : spinner}>{this.props.children}</WhileLoading>;
    if (this.props.isPart) return null;
    return (
      <Page title={phrase('Smart Community', '智慧社区')}>
        <Message
          icon="error"
          tone="bad"
          title={phrase('This screen could not be shown', '无法显示此页面')}
          hint={phrase('Nothing that you saved is lost.', '已保存的内容不会丢失。')}
        >
          <ActionButton
            label={phrase('Try again', '重试')}
            compact
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </Message>
      </Page>
    );
  }
}
