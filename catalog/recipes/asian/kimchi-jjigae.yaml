title: يخنة الكيمتشي بالتونة
aliases: [كيمتشي جيغي, شوربة الكيمتشي, Kimchi Jjigae]
about: تُطبخ بالكيمتشي القديم الذي اشتدت حموضته.
course: soup
serves: 3
minutes: {prep: 10, cook: 26}
picture: soup red
steps:
- do: نشوّح الكيمتشي والبصل في الزيت 5 دقائق.
  add: [kimchi 350 g (مقطع), onion 0.5 (شرائح), vegetable-oil 1 tbsp]
  timer: 5
  skill: [saute]
  cue: يشف الكيمتشي.
- do: نضيف الماء والفلفل الكوري والثوم والسكر والتونة، ونطهو 15 دقيقة.
  add: [water 650 ml, gochugaru 2 tsp, garlic 2, sugar 1 tsp, canned-tuna 150 g]
  timer: 15
  skill: [simmer]
  cue: يحمر المرق ويطرى الكيمتشي.
- do: نصف التوفو والبصل الأخضر على الوجه ونكمل 5 دقائق.
  add: [tofu 250 g optional (شرائح), green-onion 2]
  timer: 5
  cue: يسخن التوفو.
