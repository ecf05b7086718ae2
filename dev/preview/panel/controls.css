.options {
    background: var(--background);
    border-radius: 12px;
    display: flex;
    flex-wrap: wrap;
    gap: 3px;
    padding: 3px;
}

.options label {
    border-radius: 9px;
    flex: 1 0 30%;
    font: 13px/32px Inter-SemiBold;
    position: relative;
    text-align: center;
    white-space: nowrap;
}

.options label:hover {
    background: var(--surface-raised);
    color: var(--text-primary);
}

.options label:has(:checked) {
    background: var(--accent);
    color: var(--on-accent);
}

.options input {
    cursor: pointer;
    height: 100%;
    inset: 0;
    margin: 0;
    opacity: 0;
    position: absolute;
    width: 100%;
}

.actions {
    display: flex;
    gap: 8px;
}

.action {
    align-items: center;
    background: var(--surface-raised);
    border: 1px solid var(--border);
    border-radius: 10px;
    color: var(--text-primary);
    cursor: pointer;
    display: flex;
    flex: auto;
    font: 13px Inter-SemiBold;
    gap: 8px;
    height: 38px;
    justify-content: center;
}

.action.destructive {
    color: var(--negative);
}

.action:enabled:hover {
    background: var(--border);
}

.action:enabled:active {
    opacity: 0.7;
}

.action:disabled {
    cursor: default;
    opacity: 0.4;
}

.action:focus-visible,
.options label:has(:focus-visible) {
    outline: 2px solid var(--text-primary);
    outline-offset: 1px;
}
