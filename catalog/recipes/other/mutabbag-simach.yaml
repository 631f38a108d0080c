title: مطبق سمك بصراوي
aliases: [مطبگ سمچ, مطبك سمك عراقي, Mutabbag Simach]
about: سمك مقلي يُكمر مع التمن وحشوة البصل والكشمش واللومي، من أكلات البصرة.
course: main
serves: 4
minutes: {prep: 25, cook: 50}
picture: rice-platter yellow
steps:
- do: نتبّل السمك بالملح والكركم، ونقليه في الزيت 4 دقائق لكل وجه ونرفعه.
  add: [carp 1 kg (قطع منظفة) or pomfret, salt 1 tsp, turmeric 1 tsp, vegetable-oil 6 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يتحمر الجلد.
- do: نشوّح البصل في الزيت نفسه 12 دقيقة، ونضيف الزبيب واللومي والبهارات.
  add: [onion 3 (شرائح), raisin 70 g, ground-dried-lime 1 tbsp, mixed-spice 2 tsp]
  timer: 12
  cue: يصير ذهبيًا طريًا.
- do: نغلي الأرز المغسول في الماء مع الملح 8 دقائق.
  add: [basmati-rice 2 cup, water 3 cup, salt 1.5 tsp]
  timer: 8
  cue: يغيب الماء عن وجهه.
- do: نضع فوقه الحشوة والسمك، ونغطيه على أهدأ نار 18 دقيقة.
  timer: 18
  skill: [absorb-rice]
  cue: ينضج الأرز ويتفتت السمك بالشوكة.
