title: شاي بالحليب
aliases: [شاي بلبن, شاي باللبن, شاي حليب, شاهي حليب, Milk Tea]
about: شاي الفطور بلا بهارات، يُغلى في الماء أولًا ليخرج لونه قبل أن يُضاف الحليب.
course: drink
labels: [classic]
serves: 2
minutes: {prep: 2, cook: 7}
picture: hot-drink cream
steps:
- do: نضع الماء والشاي في قدر صغيرة على نار متوسطة 4 دقائق.
  add: [water 1 cup, tea 3 tsp]
  timer: 4
  skill: [boil]
  cue: يغلي ويصير أحمر داكنًا.
- do: نضيف الحليب والسكر ونسخّنه 3 دقائق، ولا نبتعد عنه لأنه يفور سريعًا.
  add: [milk 1 cup or oat-milk or soy-milk, sugar 4 tsp]
  timer: 3
  cue: تبدأ رغوته ترتفع عند الحواف.
- do: نرفعه عن النار فورًا ونصفّيه في الأكواب.
