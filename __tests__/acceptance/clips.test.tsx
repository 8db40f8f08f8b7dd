import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { SAMPLE_PHONES } from '../../dev/testServer/TestServer';
import { findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';

async function playClip() {
  const device = await openApp('/moves', await server.signIn(SAMPLE_PHONES.noa));
  await pressControl('Play the clip from 21:09');
  return { device, video: await screen.findByLabelText('Video') };
}

test('My moves lists the clips of each paid game at a replay club', async () => {
  await openApp('/moves', await server.signIn(SAMPLE_PHONES.noa));

  expect(await findText('3 clips')).toBeOnTheScreen();
  expect(await findText('2 clips')).toBeOnTheScreen();
});

test('the player gets a URL that serves the video', async () => {
  const { video } = await playClip();

  const response = await axios.get(video.props.source.uri);

  expect(response.headers['content-type']).toBe('video/mp4');
});

test('a clip that fails shows "No recordings yet", and plays on retry', async () => {
  const { video } = await playClip();

  fireEvent(video, 'error');
  await findText('No recordings yet');
  await pressControl('Try again');

  expect(await screen.findByLabelText('Video')).toBeOnTheScreen();
});

test('a clip can be shared', async () => {
  const { device, video } = await playClip();

  await pressControl('Share clip');

  await waitFor(() => expect(device.sharedVideoUrls).toEqual([video.props.source.uri]));
});

test('a player without clips sees "No recordings yet"', async () => {
  await openApp('/moves', await server.createPlayer('Neta Bar'));

  expect(await findText('No recordings yet')).toBeOnTheScreen();
});
