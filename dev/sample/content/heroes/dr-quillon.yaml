lore: |
  Case 1. Docker, Saltgate, gray cough. Prescribed rest. Died. Case 40. Prescribed everything. Died. Case 212. It strikes me that the disease is the only party in this city that is thriving, and that I have never asked it anything.

  Case 213. Myself. Inoculated at nine; by midnight, fever sufficient for conversation. It is not malicious. It is very young and had no idea that we were inhabited. I explained. It was appalled. Cases 214 to 3,000 recovered by Friday.

  It had nowhere else to go, so it lodges in the beak of my mask, and has since been joined by two poxes and an elderly ague. They are eager to make amends and will go wherever I point. The College has struck me off. My colleagues, I find, are much harder to reason with.
skills:
  - name: Catching
    icon: skills/dr-quillon/virus.jpg
    description: When one of his infections ends, it jumps to the nearest uninfected hero on the same team within 3 meters. It can jump three times.
  - name: Gray Cough
    icon: skills/dr-quillon/poison-cloud.jpg
    cooldownSec: 6
    description: Throws a vial that infects an enemy for 3 seconds, dealing 300 magic damage over that time.
  - name: Rude Health
    icon: skills/dr-quillon/syringe.jpg
    cooldownSec: 9.5
    description: Infects an ally for 3 seconds, restoring 180 HP and granting 15% attack speed.
  - name: Quarantine
    icon: skills/dr-quillon/biohazard.jpg
    cooldownSec: 54
    description: Chalks a circle that lasts 4 seconds. Infected enemies cannot leave it, and infections inside run their course twice as fast.
combos:
  - title: Ward round
    steps:
      - Give Gray Cough to the enemy in the middle of the group.
      - Declare Quarantine around them.
      - Send your fighter in with Rude Health.
builds:
  - sourceLabel: Tonic, Saltgate Gulls
    patch: "2.4"
    itemIds: [rune-slippers, ember-tome, blight-vial, rime-staff, hollow-prism, still-glass]
    emblem: Arcanist
    spell: Sidestep
  - sourceLabel: "Global #5 Dr. Quillon"
    patch: "2.3"
    itemIds: [pilgrim-sandals, spring-flask, blight-vial, mercy-bell, tide-orb, mist-cloak]
    emblem: Shepherd
    spell: Second Wind
