title: بودينغ الشيا
aliases: [بودينج الشيا, بودنج بذور الشيا, بودنق الشيا, شيا بودينغ, بذور الشيا بالحليب, Chia Pudding]
about: تنتفخ بذور الشيا في الحليب فتعقده دون نار. يُحضَّر في الليل لفطور الصباح أو لتحلية خفيفة. لا يُعطى بالعسل لطفل دون السنة.
course: breakfast
serves: 2
minutes: {prep: 7, wait: 250}
picture: pudding cream
steps:
- do: نذيب العسل والفانيليا في الحليب، ثم ننثر بذور الشيا ونحن نخفق بالشوكة.
  add: [honey 1 tbsp or maple-syrup, vanilla 0.5 tsp, milk 300 ml or coconut-milk or almond-milk, chia-seed 50 g]
  skill: [whisk]
- do: نتركه 10 دقائق، ثم نخفقه ثانية لنفك ما تكتل في القاع.
  wait: 10
- do: نوزعه على أكواب ونغطيها، ونبرّدها 4 ساعات أو حتى الصباح.
  wait: 240
  skill: [set]
  cue: تحيط بكل بذرة طبقة هلامية، ويثبت الخليط على الملعقة.
- do: نزيّنه عند التقديم بالمانجو والفراولة واللوز. يبقى دون الزينة في الثلاجة 3 أيام.
  add: [mango 0.5 (مكعبات), strawberry 80 g, sliced-almond 15 g optional or desiccated-coconut]
