export function ActionButton({icon: Icon, label, isDestructive = false, disabled, onClick}) {
    return (
        <button className={isDestructive ? 'action destructive' : 'action'} disabled={disabled} onClick={onClick} type="button">
            <Icon color="currentColor" size={15} />
            {label}
        </button>
    );
}
