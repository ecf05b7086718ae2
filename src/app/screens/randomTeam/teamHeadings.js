/** The label and palette colour of each team, by team index. */
export const TEAM_HEADINGS = [
    {label: 'Your team', color: 'ally'},
    {label: 'Enemy team', color: 'enemy'},
];
