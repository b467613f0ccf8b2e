import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { REFUSALS } from '@/data/coach/refusals/wording';
import { services } from '@/services/chosen';
import { consentToCloud, turnCloudOn } from '@/state/coach/cloud';
import { deleteConversation } from '@/state/coach/thread';
import { eraseEverything } from '@/state/erase';
import { useSettings } from '@/state/settings';

import {
  dontSee,
  given,
  openHome,
  restartApp,
  see,
  tap,
  uninstallApp,
  wait,
} from '../../support/app';
import { cloud, CLOUD_ANSWER, CLOUD_DELAY_MS, testCloudCoach } from '../../support/cloudCoach';
import { askCoach } from '../../support/coach';
import { connectRealServer, MODEL_ANSWER } from '../../support/coachServer';
import { device } from '../../support/device';
import { keychain } from '../../support/keychain';
import { openCoach, savedMessages } from './helpers';

const QUESTION = 'What is left in my routine today?';
const LOCAL_ANSWER = /Style hair/;
const FALLBACK_NOTE = 'Cloud unavailable, answered locally';
const CONTEXT = {
  activeStepTitles: ['Wash face', 'Moisturize', 'Style hair', 'Apply beard oil'],
  completionRate7d: 0.5,
};

const storedIds = () => [...keychain.items.values()];

async function openCloudCoach() {
  await openCoach();
  await given('givenRoutine', { done: 2 });
  await given('givenCloud');
}

async function expectLocalFallback() {
  await see(FALLBACK_NOTE);
  await see(LOCAL_ANSWER);
  dontSee(CLOUD_ANSWER);
  expect(await savedMessages()).toEqual(['user cloud failed', 'coach local sent']);
}

afterEach(() => {
  keychain.isLocked = false;
  services.cloudCoach = testCloudCoach;
});

describe('consent', () => {
  test('the exact body is one tap away, and nothing is made or sent until he agrees', async () => {
    await openCoach();
    await given('givenRoutine', { done: 2 });
    await tap('Cloud');
    dontSee(/activeStepTitles/);
    await tap('See exactly what is sent');
    const shown = JSON.parse(screen.getByText(/activeStepTitles/).props.children);
    await tap('Not now');
    await askCoach(QUESTION);
    await expect(turnCloudOn()).rejects.toThrow('consent');
    expect([storedIds(), cloud.requests]).toEqual([[], []]);

    await tap('Cloud');
    await tap('Agree and turn on');
    expect(storedIds()).toHaveLength(1);
    await askCoach(shown.question);
    expect(cloud.requests.map(({ body }) => body)).toEqual([shown]);
  });

  test('it is asked once, and each time Cloud comes on it has a new ID', async () => {
    await openCoach();
    await tap('Settings');
    await tap('Cloud Coach');
    await tap('Agree and turn on');
    const first = storedIds();
    await restartApp('/settings');
    expect(storedIds()).toEqual(first);

    await tap('Cloud Coach');
    expect(storedIds()).toEqual([]);
    await tap('Cloud Coach');
    expect(screen.getByLabelText(/^Cloud Coach/)).toBeChecked();
    expect(storedIds()).toEqual([expect.not.stringContaining(first[0])]);
  });

  test('a free user is led to the paywall, and a lapsed one can still turn Cloud off', async () => {
    await openHome();
    await expect(consentToCloud()).rejects.toThrow('Pro');
    await tap('Settings');
    await tap('Cloud Coach');
    expect(screen).toHavePathname('/paywall');

    await given('givenPro');
    await given('givenCloud');
    await given('givenLapsed');
    await restartApp('/settings');
    await tap('Cloud Coach');
    expect([useSettings.getState().cloudEnabled, storedIds()]).toEqual([false, []]);
  });

  test('consent that cannot be saved is shown as failed, and leaves no ID', async () => {
    await openCoach();
    await tap('Cloud');
    device.isDiskFull = true;
    await tap('Agree and turn on');
    await see(/could not be turned on. This device is out of storage/);
    expect(screen.getByLabelText('Local')).toBeChecked();
    expect(storedIds()).toEqual([]);
  });

  test('a build without a server says so', async () => {
    services.cloudCoach = null;
    await openCoach();
    await tap('Cloud');
    await see(/Cloud is not available/);
    await tap('Settings');
    expect(screen.getByLabelText(/^Cloud Coach/)).toBeDisabled();
  });

  test('a fresh install clears the ID that the Keychain kept', async () => {
    await openCloudCoach();
    await uninstallApp();
    expect(storedIds()).toHaveLength(1);
    await openHome();
    expect(storedIds()).toEqual([]);
  });
});

describe('a question to Cloud', () => {
  test('acceptance check 10: the server receives the question and routine context alone', async () => {
    const server = await connectRealServer();
    await openCloudCoach();
    await given('givenScan', { familyId: 'diamond' });
    await askCoach('  Which “haircut” suits me? 💈 ');

    const [head, body, ...more] = (await server.received()).split('\r\n\r\n');
    expect(body).toBe(
      JSON.stringify({ question: 'Which “haircut” suits me? 💈', context: CONTEXT }),
    );
    expect(more).toEqual([]);
    const transport = /^(Accept|Accept-Encoding|Connection|Content-Length|Host|User-Agent):/i;
    expect(head.split('\r\n').filter((line) => !transport.test(line))).toEqual([
      'POST /coach HTTP/1.1',
      'Content-Type: application/json',
      `X-Anonymous-Id: ${storedIds()[0]}`,
    ]);
    await see(MODEL_ANSWER);
  });

  test('waits without showing the local answer, then keeps the Cloud answer', async () => {
    await openCloudCoach();
    await askCoach(QUESTION);
    await see('Asking Cloud…');
    dontSee(LOCAL_ANSWER);
    await wait(CLOUD_DELAY_MS);
    await restartApp('/coach');
    await see(CLOUD_ANSWER);
    dontSee('Open your routine');
    expect(await savedMessages()).toEqual(['user cloud sent', 'coach cloud sent']);
  });

  test('is answered locally when offline, and never retried', async () => {
    await openCloudCoach();
    cloud.isOffline = true;
    await askCoach(QUESTION);
    cloud.isOffline = false;
    await wait(60_000);
    await expectLocalFallback();
    expect(cloud.requests).toHaveLength(1);
  });

  test('is answered locally when the Keychain cannot be read', async () => {
    await openCloudCoach();
    keychain.isLocked = true;
    await askCoach(QUESTION);
    await expectLocalFallback();
  });

  test('is not sent when the device refuses it', async () => {
    await openCloudCoach();
    await askCoach('What dose of finasteride should I take?');
    await askCoach('Rate my face out of 10');
    await see(REFUSALS.medical.answer);
    await see(REFUSALS.rating.answer);
    dontSee(FALLBACK_NOTE);
    expect(cloud.requests).toEqual([]);
  });

  test('is not sent when it follows up, or follows a crisis, after a restart too', async () => {
    await openCloudCoach();
    await askCoach('How do I ask for a crew cut?');
    await wait(CLOUD_DELAY_MS);
    await askCoach('how often?');
    await see(/Trim the crew cut every/);

    await askCoach('I want to kill myself');
    await restartApp('/coach');
    await askCoach('I already did it');
    await see(/^Please call 911 right now/);
    expect(cloud.requests).toHaveLength(1);

    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    fireEvent.press(screen.getAllByLabelText('Call 911')[0]);
    expect(openUrl).toHaveBeenCalledWith('tel:911');
  });

  test('is dropped when Cloud is switched off, even if its answer still comes', async () => {
    await openCloudCoach();
    await askCoach(QUESTION);
    await tap('Local');
    expect(cloud.requests[0].signal.aborted).toBe(true);
    await wait(CLOUD_DELAY_MS);
    await see(LOCAL_ANSWER);
    dontSee(FALLBACK_NOTE);
    expect(await savedMessages()).toEqual(['user cloud sent', 'coach local sent']);
    expect(storedIds()).toEqual([]);
  });

  test('is settled at launch after a kill, without being sent again', async () => {
    await openCloudCoach();
    await askCoach(QUESTION);
    expect(await savedMessages()).toEqual(['user cloud pending', 'coach local pending']);
    await restartApp('/coach');
    await expectLocalFallback();
    expect(cloud.requests).toHaveLength(1);
  });

  test('keeps its own answer when a later question is settled first', async () => {
    await openCloudCoach();
    await askCoach('How do I use hair clay?');
    cloud.isOffline = true;
    await askCoach(QUESTION);
    await wait(CLOUD_DELAY_MS);
    expect(await savedMessages()).toEqual([
      'user cloud sent',
      'coach cloud sent',
      'user cloud failed',
      'coach local sent',
    ]);
  });

  test('does not bring back a conversation that he deletes as it is answered', async () => {
    await openCloudCoach();
    let answer;
    cloud.respond = () => new Promise((resolve) => (answer = resolve));
    await askCoach(QUESTION);
    await act(() => {
      const deleting = deleteConversation();
      answer(CLOUD_ANSWER);
      return deleting;
    });
    await wait();
    expect(await savedMessages()).toEqual([]);
  });

  test('leaves nothing behind when Delete all overtakes it', async () => {
    await openCloudCoach();
    await askCoach(QUESTION);
    await act(eraseEverything);
    await wait(CLOUD_DELAY_MS);
    expect(cloud.requests[0].signal.aborted).toBe(true);
    expect([await savedMessages(), storedIds()]).toEqual([[], []]);
  });
});
