export function PanelSection({title, status, children}) {
    return (
        <section aria-label={title} className="panel-section">
            <header>
                <h2 className="panel-label">{title}</h2>
                <span>{status}</span>
            </header>
            {children}
        </section>
    );
}
