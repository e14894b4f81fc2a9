export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  confirm(request: ConfirmRequest): Promise<boolean>;
  alert(request: { title: string; message: string }): Promise<void>;
}
