title: الحرشة المعمّرة بالبصل والزيتون
aliases: [حرشة مالحة, Stuffed Harcha]
about: حرشة كبيرة من طبقتين بينهما بصل وفلفل، تُقطع مثلثات لفطور رمضان.
course: bread
serves: 6
minutes: {prep: 25, cook: 34, wait: 10}
picture: flatbread golden disc
steps:
- do: نشوّح البصل والفلفل الرومي في زيت الزيتون مع البابريكا 10 دقائق، ثم نضيف الزيتون.
  add: [onion 2 (مفروم), bell-pepper 1 (مفروم), olive-oil 2 tbsp, paprika 1 tsp, green-olive 60 g (مفروم)]
  timer: 10
  skill: [saute]
  cue: تجف الحشوة.
- do: نفرك السميد بزيت الزيتون والملح والبيكنج باودر والزعتر البري، ونبلله بالماء ونتركه 10 دقائق.
  add: [fine-semolina 400 g, olive-oil 90 ml, salt 1 tsp, baking-powder 2 tsp, dried-thyme 1 tsp, water 240 ml]
  wait: 10
  skill: [rub-in]
- do: نبسط نصفه في مقلاة واسعة مرشوشة بالسميد، ونوزع الحشوة ونغطيها بالباقي.
  add: [semolina 2 tbsp]
- do: نطهوها على نار هادئة 12 دقيقة لكل وجه، ونقلبها بصحن.
  timer: 12
  skill: [griddle]
  cue: يذهّب وجهاها.
