title: كشكة خضراء
aliases: [كشكة, كشكة شامية, Kishkeh]
about: مازة دمشقية من برغل يتشرب اللبن، تُزيَّن بالجوز والنعناع.
course: side
serves: 4
minutes: {prep: 12, wait: 240}
picture: dip white
steps:
- do: نغسل البرغل ونخلطه بالزبادي والملح، ونتركه في الثلاجة 4 ساعات.
  add: [fine-bulgur 90 g, yogurt 350 g, salt 0.75 tsp]
  wait: 240
  skill: [soak]
- do: نضيف اللبنة والبصل والنعناع المجفف.
  add: [labneh 150 g, onion 0.5 (مفروم ناعمًا), dried-mint 2 tsp]
  skill: [chop]
- do: نفردها في صحن ونزيّنها بالجوز وزيت الزيتون.
  add: [walnut 40 g optional (مجروش), olive-oil 3 tbsp]
