import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { PREVIEW_POSITION } from '../seed/previewPosition';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { browserDevice, testPushService } from './browserAdapters';

const PERMISSION_LABELS = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
};
const LOCATION_ACCESS_LABELS = {
  ...PERMISSION_LABELS,
  servicesOff: 'Location services off',
};
const POSITION_PATTERN = String.raw`\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*`;

interface SelectProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(
          ([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          ),
        )}
      </select>
    </label>
  );
}

function applyPosition(input: HTMLInputElement): void {
  if (!input.validity.valid) {
    return;
  }
  const [lat, lng] = input.value.split(',').map(Number);
  browserDevice.setState({
    position: lat === undefined || lng === undefined ? null : { lat, lng },
  });
}

export function DevicePanel(): ReactElement {
  const state = useSyncExternalStore(
    browserDevice.subscribe,
    browserDevice.getState,
  );
  const [pushCount, setPushCount] = useState(0);

  function sendTestPush(): void {
    testPushService.emit({ type: 'targets' });
    setPushCount(pushCount + 1);
  }

  return (
    <>
      <link rel="stylesheet" href="/preview.css" precedence="default" />
      <h2>Preview device</h2>
      <label>
        <input
          type="checkbox"
          checked={!state.isOnline}
          onChange={(event) =>
            browserDevice.setState({ isOnline: !event.target.checked })
          }
        />
        Offline
      </label>
      <label>
        Position (empty for no fix)
        <input
          type="text"
          pattern={POSITION_PATTERN}
          placeholder={`${PREVIEW_POSITION.lat}, ${PREVIEW_POSITION.lng}`}
          defaultValue={
            state.position ? `${state.position.lat}, ${state.position.lng}` : ''
          }
          onChange={(event) => applyPosition(event.target)}
        />
      </label>
      <Select
        label="Location permission"
        optionLabels={LOCATION_ACCESS_LABELS}
        value={state.locationAccess}
        onChange={(locationAccess) =>
          browserDevice.setState({ locationAccess })
        }
      />
      <Select
        label="Camera permission"
        optionLabels={PERMISSION_LABELS}
        value={state.cameraPermission}
        onChange={(cameraPermission) =>
          browserDevice.setState({ cameraPermission })
        }
      />
      <button type="button" onClick={sendTestPush}>
        Send a test push
      </button>
      {pushCount > 0 && (
        <output>
          Test push {pushCount} sent: the app reloads its sales figures.
        </output>
      )}
      {state.lastDestination && (
        <output>Maps opened at {state.lastDestination.name}</output>
      )}
      {state.lastOpenedSettings && (
        <output>System {state.lastOpenedSettings} settings opened</output>
      )}
      {state.lastSharedText && (
        <output>{`Shared:\n${state.lastSharedText}`}</output>
      )}
      <h2>Test logins</h2>
      <output>
        {[
          TEST_LOGINS.supervisor.email,
          TEST_LOGINS.manager.email,
          TEST_PASSWORD,
        ].join('\n')}
      </output>
    </>
  );
}
