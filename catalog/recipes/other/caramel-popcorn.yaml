title: فشار بالكراميل
aliases: [فشار حلو, فشار مكرمل, بوشار بالكراميل, فشار بالسكر, بوب كورن كراميل, Caramel Popcorn]
about: فشار مقرمش كفشار السينما. الكراميل شديد الحرارة فنبعد الصغار عنه، ولا يُقدَّم الفشار لمن دون الرابعة.
course: sweet
serves: 6
minutes: {prep: 8, cook: 12, wait: 15}
picture: sweet-bites golden ball
steps:
- do: نضع الزيت وذرة الفشار في قدر كبيرة مغطاة على نار متوسطة، ونهزّها بين حين وآخر 5 دقائق.
  add: [vegetable-oil 2 tbsp, popcorn-kernel 90 g]
  timer: 5
  cue: تتباعد الفرقعات حتى تكاد تسكت.
- do: نفرغ الفشار في وعاء معدني واسع، ونرمي الحبات التي لم تتفتح.
- do: نذيب الزبدة مع السكر البني والعسل والملح، ونتركها تغلي على نار متوسطة دون تحريك 4 دقائق من بدء الغليان.
  add: [butter 70 g or coconut-oil 55 g or vegan-butter, brown-sugar 150 g, honey 2 tbsp or glucose-syrup, salt 0.25 tsp]
  timer: 4
  skill: [sugar-stages]
  cue: تتصلب قطرة منه في الماء البارد وتنكسر.
- do: نطفئ النار ونحرّك فيه البيكربونات فيفور، ونصبّه حالًا على الفشار ونقلّب بملعقة طويلة.
  add: [baking-soda 0.25 tsp]
- do: ننشره على ورق زبدة 15 دقيقة حتى يبرد ويقرمش، ثم نفككه.
  add: [baking-paper]
  wait: 15
