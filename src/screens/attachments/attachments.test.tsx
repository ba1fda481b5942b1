import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Attachment } from '../../api/generated';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { MEGABYTE } from '../../domain/attachments';
import { attachmentScreens } from '../../navigation/groups/attachments';
import { RootStack } from '../../navigation/RootStack';
import { createTestReport } from '../../testing/factories';
import { FakeApiServer } from '../../testing/FakeApiServer';
import {
  createRefusal,
  createTestAttachment,
  FakeMediaServer,
} from '../../testing/FakeMediaServer';
import { renderWithServices } from '../../testing/renderWithServices';

interface Options {
  attachments?: Attachment[];
  canRemoveUploaded?: boolean;
  isOnline?: boolean;
  server?: FakeApiServer;
}

async function renderField({
  attachments = [],
  canRemoveUploaded = true,
  isOnline = false,
  server,
}: Options = {}) {
  const report = createTestReport({ attachments });
  const owner = { type: 'report', id: report.id, recordId: report.id } as const;
  const { services } = await renderWithServices(
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="ReportEditor">
        {() => <AttachmentField owner={owner} canRemoveUploaded={canRemoveUploaded} />}
      </RootStack.Screen>
      {attachmentScreens}
    </RootStack.Navigator>,
    { records: { report: [report] }, isOnline, server },
  );
  return services;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    // The handler of "Start recording" settles only when the recording ends.
    await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
  }
}

describe('capturing', () => {
  it('stores a photo before the user confirms it', async () => {
    const { fileStorage } = await renderField();

    await pressButtons('Add photo', 'Take photo');

    expect(await fileStorage.listStoredKeys()).toHaveLength(1);
  });

  it('replaces the photo on a retake', async () => {
    await renderField();

    await pressButtons('Add photo', 'Take photo', 'Retake', 'Take photo', 'Done');

    expect(screen.getAllByRole('button', { name: /Waiting to upload/ })).toHaveLength(1);
  });

  it('keeps a recording that a phone call interrupts', async () => {
    const { appLifecycle } = await renderField();
    await pressButtons('Add video', 'Start recording');

    await act(async () => appLifecycle.setForeground(false));

    expect(screen.getByText('Video added')).toBeOnTheScreen();
  });

  it('keeps a recording when the user closes the camera during it', async () => {
    await renderField();

    await pressButtons('Add video', 'Start recording', 'Close');

    expect(screen.getByText('Video added')).toBeOnTheScreen();
  });

  it('says so when the photo cannot be stored', async () => {
    const { fileStorage } = await renderField();
    fileStorage.writeError = new Error('disk full');

    await pressButtons('Add photo', 'Take photo');

    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('starts the camera when the user returns from allowing it in Settings', async () => {
    const { camera, systemLinks, appLifecycle } = await renderField();
    camera.cameraPermission = 'denied';
    await pressButtons('Add photo', 'Open Settings');

    camera.cameraPermission = 'granted';
    await act(async () => appLifecycle.setForeground(false));
    await act(async () => appLifecycle.setForeground(true));

    expect(systemLinks.settingsOpenCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('still attaches from the library when the camera is denied', async () => {
    const { camera, filePicker, fileStorage } = await renderField();
    camera.cameraPermission = 'denied';
    filePicker.result = { status: 'picked', files: [fileStorage.createTemporaryFile()] };

    await pressButtons('Add photo', 'Choose from library', 'Done');

    expect(screen.getByRole('button', { name: 'Photo 1, Waiting to upload' })).toBeOnTheScreen();
  });

  it('offers Settings when the library is denied', async () => {
    const { filePicker, systemLinks } = await renderField();
    filePicker.result = { status: 'denied' };

    await pressButtons('Add photo', 'Library', 'Allow in Settings');

    expect(systemLinks.settingsOpenCount).toBe(1);
  });

  it('warns of a silent video when the microphone is denied', async () => {
    const { camera } = await renderField();
    camera.microphonePermission = 'denied';

    await pressButtons('Add video');

    expect(screen.getByText(/videos have no sound/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('the field', () => {
  it('names the file that is too large and adds the others', async () => {
    const { filePicker, fileStorage } = await renderField();
    const files = [
      fileStorage.createTemporaryFile({ name: 'trace.zip', sizeBytes: 30 * MEGABYTE }),
      fileStorage.createTemporaryFile({ name: 'oil.pdf' }),
    ];
    filePicker.result = { status: 'picked', files };

    await pressButtons('Add file');

    expect(screen.getByText('trace.zip is 30 MB. A file can be up to 25 MB.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'oil.pdf, Waiting to upload' })).toBeOnTheScreen();
  });

  it('stops offering more at 20 attachments', async () => {
    await renderField({ attachments: Array.from({ length: 20 }, () => createTestAttachment()) });

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  });

  it('retries a failed upload', async () => {
    const services = await renderField({ isOnline: true });
    services.fileTransfer.handleUpload = async () => createRefusal(413, 'too_large');
    await pressButtons('Add photo', 'Take photo', 'Done');
    const media = new FakeMediaServer(services);

    await pressButtons('Retry upload');

    expect(media.listContents()).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Photo 1, Uploaded' })).toBeOnTheScreen();
  });

  it('downloads a document and opens it', async () => {
    const attachments = [createTestAttachment({ kind: 'file', file_name: 'oil.pdf' })];
    const { fileTransfer, fileStorage, sharing } = await renderField({ attachments });
    fileTransfer.handleDownload = async () => ({ status: 200, body: 'analysis' });

    await pressButtons('oil.pdf, Uploaded');

    expect(sharing.openedFiles.map(({ uri }) => fileStorage.readFile(uri).content)).toEqual([
      'analysis',
    ]);
  });
});

describe('a removal that the server refuses', () => {
  async function removeFile() {
    const server = new FakeApiServer();
    server.refuse('DELETE /attachments/*', { status: 409, code: 'already_submitted' });
    await renderField({
      attachments: [createTestAttachment({ kind: 'file', file_name: 'oil.pdf' })],
      isOnline: true,
      server,
    });
    await pressButtons('Remove oil.pdf', 'Remove attachment');
  }

  it('says why the attachment is back', async () => {
    await removeFile();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /1 attachment could not be removed.*already submitted/,
    );
  });

  it('can be dismissed', async () => {
    await removeFile();

    await pressButtons('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the viewer', () => {
  it('removes a photo after a confirmation and returns to the form', async () => {
    await renderField({ attachments: [createTestAttachment()] });

    await pressButtons('Photo 1, Uploaded', 'Remove photo', 'Remove attachment');

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Photo 1/ })).toBeNull();
  });

  it('cannot remove an uploaded photo from a submitted record', async () => {
    await renderField({ attachments: [createTestAttachment()], canRemoveUploaded: false });

    await pressButtons('Photo 1, Uploaded');

    expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
  });

  it('asks for a connection to show a photo that this phone lacks', async () => {
    await renderField({ attachments: [createTestAttachment()] });

    await pressButtons('Photo 1, Uploaded');

    expect(screen.getByText('Connect to load this photo.')).toBeOnTheScreen();
  });

  it('pages to a video and streams it from the server', async () => {
    const video = createTestAttachment({ kind: 'video' });
    await renderField({ attachments: [createTestAttachment(), video], isOnline: true });

    await pressButtons('Photo 1, Uploaded', 'Next');

    expect(screen.getByLabelText('Video player')).toHaveTextContent(
      `https://uptower.test/attachments/${video.id}`,
    );
  });
});
