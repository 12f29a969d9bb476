import { type ReactElement, useRef, useState, useSyncExternalStore } from 'react';
import type { LocationFix } from '../../../mobile/src/device';
import { parseTrackFile } from '../../tracks/parseTrackFile';
import { BUILT_IN_TRACKS } from '../simulator/builtInTracks';
import { useSimulator } from '../simulator/simulatorHooks';
import { Select, useSettingControl } from './controls';

const FILE_TRACK_ID = 'file';
const PLAYBACK_SPEEDS = [1, 10, 60, 600, 6_000];

export function PlaybackControls(): ReactElement {
  const { trackPlayer, settings } = useSimulator();
  const { subscribe, getState } = trackPlayer.playback;
  const { fixes, playedCount, isPlaying } = useSyncExternalStore(subscribe, getState);
  const [trackId, setTrackId] = useState('drive');
  const [fileTrack, setFileTrack] = useState<{ label: string; fixes: LocationFix[] }>();
  const [errorMessage, setErrorMessage] = useState('');
  const fileInputRef = useRef<HTMLInputElement>(null);
  const seedRef = useRef(0);
  const tracks = { ...BUILT_IN_TRACKS, ...(fileTrack && { [FILE_TRACK_ID]: fileTrack }) };

  function loadTrack(id: string): void {
    const builtInTrack = BUILT_IN_TRACKS[id];
    setTrackId(id);
    setErrorMessage('');
    if (builtInTrack) {
      seedRef.current += 1;
      const { position } = settings.getState();
      trackPlayer.loadTrack(builtInTrack.generateFixes(position, seedRef.current));
    } else if (fileTrack) {
      trackPlayer.loadRecordedTrack(fileTrack.fixes);
    }
  }

  async function loadFile(file: File): Promise<void> {
    try {
      const fileFixes = parseTrackFile(await file.text());
      trackPlayer.loadRecordedTrack(fileFixes);
      setFileTrack({ label: file.name, fixes: fileFixes });
      setTrackId(FILE_TRACK_ID);
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(`${file.name}: ${(error as Error).message}`);
    }
  }

  function togglePlayback(): void {
    if (isPlaying) return trackPlayer.pausePlayback();
    if (playedCount === fixes.length) loadTrack(trackId);
    trackPlayer.startPlayback();
  }

  return (
    <>
      <Select
        label="Track"
        value={trackId}
        options={Object.entries(tracks).map(([id, { label }]) => [id, label])}
        onChange={loadTrack}
      />
      <Select
        label="Playback speed"
        options={PLAYBACK_SPEEDS.map(speed => [speed, `${speed}×`])}
        {...useSettingControl('playbackSpeed')}
      />
      <Select
        label="Signal"
        options={[
          ['good', 'Good'],
          ['poor', 'Poor (65 m)'],
          ['none', 'None'],
        ]}
        {...useSettingControl('gpsSignal')}
      />
      <progress aria-label="Playback progress" value={playedCount} max={fixes.length || 1} />
      <p className="hint">
        {fixes.length > 0
          ? `${playedCount.toLocaleString('en')} of ${fixes.length.toLocaleString('en')} fixes played`
          : 'Start recording in the app, then press Play.'}
      </p>
      <div className="actions">
        <button className="primary" onClick={togglePlayback}>
          {isPlaying ? 'Pause' : 'Play'}
        </button>
        <button onClick={() => fileInputRef.current?.click()}>Load CSV or GPX</button>
      </div>
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept=".csv,.gpx"
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) void loadFile(file);
          // Selecting the same file again must load it again.
          target.value = '';
        }}
      />
      <p className="hint">
        Load a file before recording. The app then receives only its fixes, and the clock follows
        their timestamps.
      </p>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
