title: حمسة حلوم
aliases: [حمسة حلومي, حمسة جبن بالزيتون, Halloumi Hamsa]
about: الحمسة كل ما يُقلَّب سريعًا مع البصل والطماطم، وهذه من فطور المقاهي الخليجية.
course: breakfast
serves: 3
minutes: {prep: 10, cook: 14}
picture: saute red
steps:
- do: نحمّر الحلوم في الزيت 4 دقائق ونرفعه.
  add: [halloumi 250 g (مكعبات), olive-oil 2 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يصير ذهبيًا.
- do: نشوّح البصل والطماطم في المقلاة نفسها 8 دقائق.
  add: [onion 1 (مفروم), tomato 3 (مفرومة)]
  timer: 8
  skill: [saute]
  cue: تثخن الصلصة.
- do: نعيد الحلوم مع الزيتون والزعتر ونقلب دقيقتين.
  add: [black-olive 50 g, dried-thyme 1 tsp]
  timer: 2
  cue: يتغلف بالصلصة.
