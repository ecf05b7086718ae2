lore: |
  In Deephold a bride is given whatever her mother thinks she will need. Hedda got a cannon.

  The marriage lasted a pleasant sixty years, during which the cannon was used to dry laundry. Then her husband went to inspect a new gallery that the Mining Council had certified as sound, and it was not. The Council expressed its regret. Hedda asked to see the survey. The Council said the survey was sealed, and could be unsealed only by a judgment at Threeways, and smiled at her in the way one smiles at widows.

  She went home and took the socks off the barrel. She has won four of the five judgments required, and two councillors have recently moved abroad.
skills:
  - name: Heirloom
    icon: skills/hedda/cannon.jpg
    description: Her shells splash for 35% damage around the target and deal 20% more damage to towers.
  - name: Grapeshot
    icon: skills/hedda/cannon-shot.jpg
    cooldownSec: 10
    description: Blasts a short cone for 280 physical damage. The recoil throws her 3 meters back, or throws the enemies back instead if she is dug in.
  - name: Dig In
    icon: skills/hedda/trench-spade.jpg
    cooldownSec: 2.5
    description: Spends 0.6 seconds anchoring the cannon. She cannot move, but gains 2.5 attack range and 30 physical defense. Cast again to pack up.
  - name: Formal Complaint
    icon: skills/hedda/burning-round-shot.jpg
    cooldownSec: 58
    description: Lobs a shell up to 18 meters. It lands after 1.5 seconds for 700 physical damage and stops a tower from firing for 4 seconds.
combos:
  - title: Serve the papers
    steps:
      - Dig In just outside the tower’s range.
      - Drop Formal Complaint on the tower as your tank walks in.
      - Keep Grapeshot for whoever comes out to argue.
builds:
  - sourceLabel: "Global #2 Hedda"
    patch: "2.4"
    itemIds: [swift-treads, hawk-lens, gale-edge, siege-bow, red-thirst, jade-ward]
    emblem: Deadeye
    spell: Hold Fast
  - sourceLabel: Pennant, Highmarch Heralds
    patch: "2.4"
    itemIds: [iron-sabatons, giant-bane, hawk-lens, glacier-maul, siege-bow, last-light]
    emblem: Deadeye
    spell: Homeward
