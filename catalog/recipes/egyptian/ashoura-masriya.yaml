title: عاشوراء مصرية
aliases: [عاشورة بالقمح واللبن, Egyptian Ashoura]
about: قمح في حليب معقود، تتهاداه الجارات في العاشر من المحرم.
course: sweet
serves: 8
minutes: {prep: 10, cook: 95, wait: 480}
picture: pudding cream
steps:
- do: ننقع القمح 8 ساعات ونصفيه.
  add: [wheat 1 cup (مقشور)]
  wait: 480
  skill: [soak]
- do: نسلقه في الماء مغطى على نار هادئة 80 دقيقة، ونزيده ماءً ساخنًا إن جف.
  add: [water 5 cup]
  timer: 80
  skill: [simmer]
  cue: يتفتح ويثخن ماؤه.
- do: نذيب النشا والسكر في الحليب البارد ونصبه عليه، ونقلّب 12 دقيقة ثم نضيف ماء الورد.
  add: [cornstarch 5 tbsp, sugar 180 g, milk 1 l or oat-milk, rose-water 1 tbsp]
  timer: 12
  skill: [thicken]
  cue: تبقى الحبات معلقة لا ترسب.
- do: نغرفه ونزيّنه بالزبيب وجوز الهند والقرفة والبندق.
  add: [raisin 3 tbsp, desiccated-coconut 3 tbsp, cinnamon 1 tsp, hazelnut 40 g optional]
