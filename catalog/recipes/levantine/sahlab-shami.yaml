title: سحلب شامي بالقرفة
aliases: [سحلب شامي, Levantine Sahlab]
about: شراب صباحات الشتاء في الشام، ويُعقد في البيوت بالنشا لندرة درنات السحلب.
course: drink
serves: 4
minutes: {prep: 5, cook: 12}
picture: hot-drink white
steps:
- do: نذيب النشا والسكر في الحليب البارد.
  add: [cornstarch 3 tbsp, sugar 4 tbsp, milk 1 l or oat-milk or rice-milk]
  skill: [whisk]
- do: نحرّكه على نار متوسطة 12 دقيقة.
  timer: 12
  skill: [thicken]
  cue: يثخن ويبقى صالحًا للشرب.
- do: نضيف المستكة مدقوقة وماء الزهر، ونصبّه ونرشّ القرفة.
  add: [mastic pinch, orange-blossom-water 2 tsp, cinnamon 1 tsp]
