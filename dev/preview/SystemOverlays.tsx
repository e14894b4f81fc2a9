import { useStore } from 'zustand';

import { hideSystemNotice, type SystemDialogRequest, systemOverlayStore } from './system-overlays';

function openModal(element: HTMLDialogElement | null) {
  if (element && !element.open) element.showModal();
}

function SystemDialog({
  title,
  content,
  actions,
  closeDialog,
}: SystemDialogRequest & { closeDialog: (actionIndex: number | null) => void }) {
  return (
    <dialog
      ref={openModal}
      role="alertdialog"
      aria-label={title}
      onCancel={() => closeDialog(null)}
      className="w-80 rounded-3xl border border-border bg-background p-5 inter-regular text-foreground outline-none backdrop:bg-black/50"
    >
      <h2 className="break-words text-lg inter-bold leading-6">{title}</h2>
      <div className="mt-2 whitespace-pre-wrap break-words text-sm text-muted">{content}</div>
      <div className="mt-5 flex flex-wrap gap-2">
        {actions.map(({ label, isDestructive, onPress }, index) => (
          <button
            key={label}
            onClick={onPress ?? (() => closeDialog(index))}
            className={`min-h-11 flex-auto rounded-full bg-track px-4 inter-semibold ${isDestructive ? 'text-danger' : 'text-foreground'}`}
          >
            {label}
          </button>
        ))}
      </div>
    </dialog>
  );
}

export function SystemOverlays() {
  const { dialogs, notice } = useStore(systemOverlayStore);
  const [dialog] = dialogs;

  function pressNotice() {
    hideSystemNotice();
    notice?.onPress?.();
  }

  return (
    <>
      {dialog && <SystemDialog {...dialog} key={dialog.key} />}
      {notice && (
        <div role="status" className="fixed inset-x-3 top-3 z-50 inter-regular">
          <button
            onClick={pressNotice}
            className="w-full rounded-2xl border border-border bg-card px-4 py-3 text-left text-sm text-foreground shadow-lg"
          >
            <span className="block inter-bold">{notice.title}</span>
            <span className="line-clamp-3 break-words text-muted">{notice.body}</span>
          </button>
        </div>
      )}
    </>
  );
}
