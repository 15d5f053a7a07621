import { useStore } from 'zustand';

import { offsetPosition } from '../../../src/lib/distance';
import cities from '../../demo/cities.json';
import { START_POSITION, type FakeDevice } from '../../gateways';
import { NumberField, Toggle } from '../fields';

const STEP_METERS = 100;
const DIRECTIONS = [
  { label: 'North', north: STEP_METERS },
  { label: 'South', north: -STEP_METERS },
  { label: 'West', east: -STEP_METERS },
  { label: 'East', east: STEP_METERS },
];

export function PositionSettings({ device }: { device: FakeDevice }) {
  const { position, accuracyMeters, fixAgeSeconds } = useStore(device.store);
  const { update } = device;
  return (
    <section>
      <h2>Position</h2>
      <div className="buttons">
        {Object.entries(cities).map(([name, center]) => (
          <button key={name} onClick={() => update({ position: center })}>
            {name}
          </button>
        ))}
      </div>
      <Toggle
        label="Has a fix"
        value={position !== null}
        onChange={hasFix =>
          update({ position: hasFix ? START_POSITION : null })
        }
      />
      {position && (
        <>
          <NumberField
            label="Latitude"
            min={-90}
            max={90}
            value={Number(position.lat.toFixed(6))}
            onChange={lat => update({ position: { ...position, lat } })}
          />
          <NumberField
            label="Longitude"
            min={-180}
            max={180}
            value={Number(position.lon.toFixed(6))}
            onChange={lon => update({ position: { ...position, lon } })}
          />
          <NumberField
            label="Accuracy (m)"
            min={0}
            value={accuracyMeters}
            onChange={value => update({ accuracyMeters: value })}
          />
          <NumberField
            label="Age of the fix (s)"
            min={0}
            value={fixAgeSeconds}
            onChange={value => update({ fixAgeSeconds: value })}
          />
          <p className="hint">Walk {STEP_METERS} m</p>
          <div className="buttons">
            {DIRECTIONS.map(({ label, ...offset }) => (
              <button
                key={label}
                onClick={() =>
                  update({ position: offsetPosition(position, offset) })
                }
              >
                {label}
              </button>
            ))}
          </div>
        </>
      )}
    </section>
  );
}
