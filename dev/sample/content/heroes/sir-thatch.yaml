lore: |
  A banished knight, passing through Barleymead with no more use for his surcoat, hung it on a scarecrow with a bucket for a head. Being in a bitter mood, he also tapped it on both shoulders and told it to defend the weak. He had forgotten that he was still, technically, entitled to do that.

  Sir Thatch got down from his pole at dawn and has been unbearable ever since. He says “prithee.” He has sworn eternal devotion to a weathervane. He has been burned, trampled, threshed and partly eaten by a horse, and each time has gathered himself up and asked whether the varlet yields.

  Sir Aldric crosses the road to avoid him. But he has been seen, after matches, going over the field with a rake and a sack, making sure that none of the fellow is left behind.
skills:
  - name: Restuff
    icon: skills/sir-thatch/round-straw-bale.jpg
    description: Each hero skill that hits him knocks a tuft of straw up to 3 meters away. Picking it up within 6 seconds heals him for 55 HP plus 1% of his max HP.
  - name: Couch the Pitchfork
    icon: skills/sir-thatch/pitchfork.jpg
    cooldownSec: 7.5
    description: Charges 4 meters on an imaginary horse for 240 physical damage, gathering any straw on the way.
  - name: Boo, Varlet
    icon: skills/sir-thatch/terror.jpg
    cooldownSec: 13
    description: Flings out his arms. Enemies in front flee for 0.75 seconds, or twice as long if they are birds.
  - name: Grand Tourney
    icon: skills/sir-thatch/wheat.jpg
    cooldownSec: 50
    description: Raises a ring of barley for 6 seconds. Enemies take 70 physical damage a second inside it, and all loose straw blows back to him by itself.
combos:
  - title: Dost thou yield?
    steps:
      - Couch the Pitchfork through the target.
      - Proclaim the Grand Tourney.
      - Turn and use Boo, Varlet to chase them back to its center.
builds:
  - sourceLabel: Bastion, Highmarch Heralds
    patch: "2.4"
    itemIds: [steady-greaves, cinder-mail, war-cleaver, oak-heart, mist-cloak, tower-shield]
    emblem: Bulwark
    spell: Hold Fast
  - sourceLabel: "Global #10 Sir Thatch"
    patch: "2.2"
    itemIds: [iron-sabatons, feast-horn, war-cleaver, glacier-maul, thorn-plate, last-light]
    emblem: Duelist
    spell: Tailwind
