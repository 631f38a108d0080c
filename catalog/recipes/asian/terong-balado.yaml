title: باذنجان بالادو
aliases: [باذنجان إندونيسي حار, Terong Balado]
about: من مطبخ بادانغ، يُغطى فيه الباذنجان المقلي بفلفل أحمر مجروش.
course: side
serves: 4
minutes: {prep: 15, cook: 20}
picture: vegetables red
steps:
- do: نقلي الباذنجان في الزيت 4 دقائق لكل وجه ونرفعه.
  add: [asian-eggplant 500 g (أنصاف), vegetable-oil 5 tbsp]
  timer: 4
  skill: [pan-fry]
  cue: يطرى ويتحمر.
- do: ندق الفلفل الأحمر والشالوت والثوم والطماطم خشنًا.
  add: [red-chili 6, shallot 5, garlic 2, tomato 1]
  skill: [pound]
- do: نطهوها في المقلاة مع ورق الليمون والملح والسكر 10 دقائق، ثم نقلّب فيها الباذنجان.
  add: [lime-leaf 2, salt 1 tsp, sugar 1 tsp]
  timer: 10
  skill: [reduce]
  cue: يطفو زيت أحمر.
