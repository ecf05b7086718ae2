lore: |
  WANTED by the Tinder Flats Water Company: the person known as Sable. Medium height, large hat. Charged with shooting the padlocks off thirty-one Company wells, and with doing so from an insulting distance.

  The public is reminded that the Company bought the rain fairly, in the dry years after the Long Noon. The public is further reminded that feeding, hiding or naming children after the outlaw is an offense. It is not credible that nobody in nine towns has seen anyone in a hat.

  The fugitive carries one revolver and is known to fire five times and then offer terms. Agents are advised to accept them. Reward: 4,000 crowns, or one barrel, full.
skills:
  - name: Six Chambers
    icon: skills/sable/reload-gun-barrel.jpg
    description: Sable fires six shots and then reloads for 1.3 seconds. The sixth is always a critical hit and adds 10% of the target’s missing HP.
  - name: Empty the Iron
    icon: skills/sable/gunshot.jpg
    cooldownSec: 6.5
    description: Fires every loaded round except the last into a narrow cone, for 85 physical damage each.
  - name: Kick Up Dust
    icon: skills/sable/dust-cloud.jpg
    cooldownSec: 13
    description: Slides backward behind a dust cloud. Enemies in the cloud miss their basic attacks for 1.25 seconds.
  - name: Final Offer
    icon: skills/sable/wanted-reward.jpg
    cooldownSec: 36
    description: Draws a line in front of an enemy hero for 5 seconds. If that hero crosses it, they are stunned for 0.75 seconds and Sable’s next three shots count as sixth shots.
combos:
  - title: Five and one
    steps:
      - Walk up with Six Chambers fully loaded.
      - Empty the Iron at close range.
      - Fire the sixth shot, then Kick Up Dust to cover the reload.
  - title: Stay on your side
    steps:
      - Make the Final Offer to their assassin.
      - If they cross, stand still and fire three critical shots from Six Chambers.
      - Kick Up Dust as the stun ends.
builds:
  - sourceLabel: "Global #3 Sable"
    patch: "2.4"
    itemIds: [swift-treads, hawk-lens, dusk-fang, red-thirst, siege-bow, final-harvest]
    emblem: Deadeye
    spell: Sidestep
  - sourceLabel: Mirage, Sekhra Suns
    patch: "2.3"
    itemIds: [steady-greaves, echo-blade, hawk-lens, barbed-hook, siege-bow, jade-ward]
    emblem: Duelist
    spell: Shake Off
