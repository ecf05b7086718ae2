lore: |
  WHEREAS the undersigned, hereinafter the Debtor, was on the seventh day of the Long Noon extremely hot; and WHEREAS Mordecant, of the firm of Mordecant, Mordecant and Flies, did furnish the Debtor with one (1) patch of shade; the Debtor agrees to repay the same with interest, compounding nightly, the obligation passing to all heirs.

  The Debtor acknowledges that the dark shape attached to the feet of every descendant remains the property of the firm. It may be inspected at any time. It may be entered by the firm’s representative without notice. Should the Debtor’s descendant observe it to be slightly the wrong shape, or to have horns, no action is required.

  Nine people in ten are descended from someone who signed. Please retain this page for your records.
skills:
  - name: Compound Interest
    icon: skills/mordecant/abacus.jpg
    description: A fifth of the damage that he deals to a hero is also recorded as debt. Debt grows by 10% every 10 seconds, up to 900, and is cleared when either of them dies.
  - name: Serve Notice
    icon: skills/mordecant/stabbed-note.jpg
    cooldownSec: 6
    description: Flicks a burning writ up to 6 meters for 230 physical damage and adds 50 to the target’s debt.
  - name: Right of Entry
    icon: skills/mordecant/shadow-follower.jpg
    cooldownSec: 16
    description: Steps into the shadow of a nearby hero from either team and travels with them, untargetable, for up to 2.5 seconds.
  - name: Foreclose
    icon: skills/mordecant/shadow-grasp.jpg
    cooldownSec: 45
    description: Tears away the target’s shadow, dealing 300 physical damage and their whole debt as true damage.
combos:
  - title: Collection day
    steps:
      - Ride your tank into the fight with Right of Entry.
      - Step out and Serve Notice on the largest debtor.
      - Foreclose.
builds:
  - sourceLabel: Alibi, Vael Nocturne
    patch: "2.4"
    itemIds: [hunting-knife, pilgrim-sandals, war-cleaver, dusk-fang, jade-ward, last-light]
    emblem: Stalker
    spell: Quarry
  - sourceLabel: "Global #4 Mordecant"
    patch: "2.2"
    itemIds: [beast-totem, steady-greaves, feast-horn, echo-blade, siege-bow, tower-shield]
    emblem: Duelist
    spell: Quarry
