import { useState } from 'react';

import { useAppFonts } from '@/hooks/useAppFonts';

import { isSwitchOn, setSwitch, SWITCH_LABELS, SWITCH_NAMES } from './preview-settings';

const DATA_SETS = [
  { label: 'First launch', query: '?data=empty' },
  { label: 'Sample business', query: '?data=sample' },
  { label: 'Large business: 15,000 jobs', query: '?data=sample&jobs=15000' },
];
const HEADING_CLASSES = 'mt-4 text-xs inter-bold uppercase tracking-wider text-muted';

/** The layout of a wide window. An iframe gives the app the window size of a phone. */
export function PhoneFrame() {
  const [launchCount, setLaunchCount] = useState(0);
  useAppFonts();

  function loadDataSet(query: string) {
    if (confirm('Replace the data in this preview?')) location.assign(query);
  }

  return (
    <div className="flex h-full w-full items-center justify-center gap-14 bg-card p-6 inter-regular text-foreground">
      <iframe
        key={launchCount}
        title="Clearload"
        src={location.pathname}
        className="box-content h-[calc(100%-20px)] max-h-[844px] w-[390px] rounded-[32px] border-[10px] border-black bg-background shadow-2xl"
      />
      <aside className="flex w-64 flex-col gap-2">
        <h1 className="text-2xl inter-bold">Clearload preview</h1>
        <p className="text-sm text-muted">
          The phone app, with stand-ins for the device. Data stays in this browser.
        </p>
        <h2 className={HEADING_CLASSES}>Start from</h2>
        {DATA_SETS.map(({ label, query }) => (
          <button
            key={query}
            onClick={() => loadDataSet(query)}
            className="min-h-11 rounded-2xl border border-border bg-background px-4 text-left text-sm inter-semibold text-link hover:bg-success-tint"
          >
            {label}
          </button>
        ))}
        <h2 className={HEADING_CLASSES}>Relaunch with</h2>
        {SWITCH_NAMES.map((name) => (
          <label key={name} className="flex min-h-8 items-center gap-3 text-sm">
            <input
              type="checkbox"
              defaultChecked={isSwitchOn(name)}
              onChange={(event) => {
                setSwitch(name, event.target.checked);
                setLaunchCount(launchCount + 1);
              }}
              className="size-4 accent-primary"
            />
            {SWITCH_LABELS[name]}
          </label>
        ))}
      </aside>
    </div>
  );
}
