import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { deviceChanged } from '../../state/device.ts';
import { useNavigator } from '../../state/routes.ts';
import { useServices } from '../../state/services.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { useLeaveGuard } from '../../trading/leave-guard.tsx';
import { Heading, Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { BettingSettings } from './betting-settings.tsx';
import { ChoiceSetting } from './choice-setting.tsx';
import { LimitSettings } from './limit-settings.tsx';
import { NumberSetting } from './number-setting.tsx';
import { SoundSetting } from './sound-setting.tsx';

const THEMES = [
  { value: 'system', label: 'Automatic' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

type Props = Record<'practice' | 'account' | 'host', ReactElement>;

export function SettingsScreen({ practice, account, host }: Props): ReactElement {
  const { session, addresses } = useServices();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const signedIn = useAppSelector((state) => state.session.signedIn);
  const paired = useAppSelector((state) => state.host.address !== undefined);
  const hosted = useAppSelector((state) => state.host.desk === 'host');
  const theme = useAppSelector(({ device }) => device.theme);
  const whyPolled = useAppSelector((state) => state.session.whyPolled);
  const { guard, question } = useLeaveGuard();

  return (
    <Screen scroll title="Settings" testID="settings">
      <Row
        glyph={ChartLine}
        title="History"
        detail="Settled results, after commission"
        testID="open-history"
        onPress={() => navigator.navigate('History')}
      />
      <Row
        glyph={Bell}
        title="Alerts"
        detail="What your bets and stops have done"
        testID="settings-alerts"
        onPress={() => navigator.navigate('Alerts')}
      />
      <Row
        glyph={Workflow}
        title="Strategies"
        detail="Write one, back-test it, and run it with limits"
        testID="open-strategies"
        onPress={() => navigator.navigate('Strategies', {})}
      />
      {host}
      <Row
        glyph={Stethoscope}
        title="Check my set-up"
        detail={whyPolled?.message ?? 'Tries Betfair and this phone, with no bet'}
        testID="open-set-up"
        onPress={() => navigator.navigate('SetUp')}
      />
      <Heading>Practice</Heading>
      {practice}
      <Row
        glyph={CirclePlay}
        title="Replay a recording"
        testID="open-replay"
        onPress={() => navigator.navigate('Replay')}
      />
      <BettingSettings />
      <Heading>{hosted ? 'Limits, on your host' : 'Limits'}</Heading>
      <LimitSettings />
      <Heading>Display</Heading>
      {!hosted && (
        <NumberSetting
          name="refreshMs"
          title="Refresh interval"
          detail="Seconds, when prices cannot be streamed"
          step={200}
          testID="refresh-interval"
        />
      )}
      <ChoiceSetting
        title="Theme"
        options={THEMES}
        value={theme}
        testID="theme"
        onChange={(next) => dispatch(deviceChanged({ theme: next }))}
      />
      <SoundSetting />
      <Heading>Accounts</Heading>
      {account}
      {signedIn ? (
        <Row
          glyph={LogOut}
          title="Sign out of Betfair"
          testID="sign-out"
          onPress={() => guard('Sign out', () => session.signOut())}
        />
      ) : (
        !paired &&
        !addresses.ownHost && (
          <Row
            glyph={LogIn}
            title="Sign in to Betfair"
            testID="ask-sign-in"
            onPress={() => guard('Sign in', () => session.askToSignIn())}
          />
        )
      )}
      {question}
    </Screen>
  );
}
