title: فشار
aliases: [بوشار, فيشار, نفيش, بوب كورن, Popcorn]
about: فشار مملح في قدر عادية، بلا آلة.
course: side
serves: 4
minutes: {prep: 2, cook: 6}
equipment: [قدر كبيرة بغطاء]
picture: sweet-bites cream ball
steps:
- do: نضع الزيت وبضع حبات من الذرة في القدر، ونغطيها على نار متوسطة نحو دقيقتين.
  add: [vegetable-oil 3 tbsp, popcorn-kernel 0.5 cup]
  timer: 2
  cue: تفرقع حبات التجربة.
- do: نضيف باقي الذرة ونعيد الغطاء مع فتحة صغيرة للبخار بعيدة عن الوجه، ونهز القدر بين لحظة وأخرى نحو 4 دقائق.
  timer: 4
  cue: تتباعد الفرقعات حتى تمر ثانيتان بين واحدة وأخرى.
- do: نفرغه فورًا في وعاء واسع، ونقلّبه مع الملح والزبدة. لا نقدمه لطفل دون الرابعة، فقد يختنق به.
  add: [salt 0.5 tsp (ناعم), butter 20 g optional or vegan-butter (ذائبة)]
