title: موز بالحليب
aliases: [عصير موز باللبن, ميلك شيك الموز, ميلك شيك, Banana Milkshake]
about: يُشرب فور خلطه لأن الموز يسمرّ سريعًا.
course: drink
labels: [classic, kids]
serves: 2
minutes: {prep: 5}
equipment: [خلاط]
picture: cold-drink cream
steps:
- do: نقطّع الموز في الخلاط ونضيف الحليب البارد والعسل.
  add: [banana 2 (ناضج), milk 400 ml or rice-milk, honey 1 tbsp]
- do: نخلطه مع الثلج حتى يرغي، ونرش القرفة.
  add: [ice 4, cinnamon pinch optional]
  skill: [blend]
