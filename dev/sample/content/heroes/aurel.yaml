lore: |
  After the sun was shot, it set, and for a while everyone was glad. Then the night went on. It occurred to people that the sun might be dead, or offended.

  In Highmarch a novice named Aurel had the job of ringing the dawn bell. No one had told him to stop, so at the usual hour he climbed the tower in the dark and rang it. Nothing happened. He rang for two days, until the rope was red, and then a thin gray line appeared in the east like someone opening a door to see who kept knocking.

  The College of Hours has since proved that the sun would have risen anyway. Aurel has read the proof and finds it convincing. He has not missed a morning.
skills:
  - name: Early Riser
    icon: skills/aurel/rooster.jpg
    description: Stuns, sleeps and freezes on allies within 5 meters end 20% sooner.
  - name: Matins
    icon: skills/aurel/bell-shield.jpg
    cooldownSec: 9
    description: Rings a handbell three times over 3 seconds. Each peal gives nearby allies a shield of 110, and the shields stack.
  - name: Crack of Dawn
    icon: skills/aurel/sunrise.jpg
    cooldownSec: 11
    description: Draws a line of light that widens after 0.75 seconds, dealing 200 magic damage. Enemies facing it are stunned for 1 second.
  - name: Rise and Shine
    icon: skills/aurel/heraldic-sun.jpg
    cooldownSec: 80
    description: Blesses an ally for 4 seconds. If they would die in that time, they get up 1.5 seconds later with 35% of their HP.
combos:
  - title: Not today
    steps:
      - Start Matins when the assassin appears.
      - Cast Rise and Shine as your carry drops below a quarter of their HP.
      - Lay Crack of Dawn across the body, where the enemy is looking.
builds:
  - sourceLabel: Tabard, Highmarch Heralds
    patch: "2.4"
    itemIds: [pilgrim-sandals, mercy-bell, tide-orb, rally-banner, tower-shield, jade-ward]
    emblem: Shepherd
    spell: Second Wind
  - sourceLabel: "Global #5 Aurel"
    patch: "2.4"
    itemIds: [steady-greaves, rally-banner, spring-flask, oak-heart, mist-cloak, still-glass]
    emblem: Bulwark
    spell: Shake Off
