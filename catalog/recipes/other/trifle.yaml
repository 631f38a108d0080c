title: ترايفل
aliases: [ترايفل الفواكه, ترافيل, كاسترد بالجلي والكيك, Trifle]
about: طبقات باردة من الكيك والجيلي والكاسترد في وعاء زجاجي، تُحضَّر قبل العزومة بيوم.
course: sweet
serves: 8
minutes: {prep: 20, cook: 8, wait: 320}
equipment: [وعاء زجاجي عميق]
picture: pudding yellow
steps:
- do: نقطّع الكيك مكعبات ونفرشه في الوعاء، ونوزع فوقه الفواكه المعلبة.
  add: [sponge-cake 250 g, fruit-cocktail 250 g (مصفّاة)]
  skill: [layer]
- do: نقلّب مسحوق الجيلي في الماء المغلي حتى يذوب، ثم نضيف الماء البارد.
  add: [jelly-powder 80 g, water 1 cup (مغلي), water 0.75 cup (بارد)]
- do: نصبه على الكيك ونضع الوعاء في الثلاجة 3 ساعات.
  wait: 180
  skill: [set]
  cue: يتماسك الجيلي تحت الإصبع.
- do: نذيب مسحوق الكاسترد والسكر في الحليب البارد، ونقلّبه على نار متوسطة 8 دقائق.
  add: [custard-powder 45 g, sugar 60 g, milk 600 ml or oat-milk]
  timer: 8
  skill: [thicken]
  cue: يغلي ويصير كثيفًا.
- do: نضع القدر في حوض ماء بارد 20 دقيقة، ونقلّب بين حين وآخر كي لا تتكوّن قشرة.
  wait: 20
  cue: يبرد الكاسترد فلا يذيب الجيلي.
- do: نفرده فوق الجيلي ونبرّده ساعتين، ونزيّنه بالفراولة عند التقديم.
  add: [strawberry 150 g optional]
  wait: 120
