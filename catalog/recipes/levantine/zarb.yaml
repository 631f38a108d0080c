title: زرب أردني
aliases: [زرب, زرب بدوي, Zarb]
about: يدفنه بدو وادي رم في حفرة جمر، ويقوم مقامها في البيت فرن هادئ وصينية محكمة الإغلاق.
course: main
labels: [guests]
serves: 8
minutes: {prep: 35, cook: 210, wait: 480}
equipment: [فرن, صينية عميقة بشبك]
picture: roast brown
steps:
- do: نفرك اللحم بزيت الزيتون والثوم وعصير الليمون والبهارات والملح، ونتركه في الثلاجة 8 ساعات.
  add: [lamb-shoulder 2.5 kg, olive-oil 4 tbsp, garlic 8 (مهروس), lemon-juice 4 tbsp, seven-spice 2 tbsp, ground-cardamom 1 tsp, salt 1 tbsp]
  wait: 480
  skill: [marinate]
- do: نضع البطاطس والجزر والبصل كاملة في الصينية مع الماء والملح، واللحم على الشبك فوقها.
  add: [potato 8, carrot 5, onion 4, water 1 cup, salt 1 tsp]
- do: نغلّف الصينية بطبقات من ورق الألمنيوم لا يتسرب منها بخار، ونخبزها في فرن مسخَّن إلى 165 درجة 195 دقيقة دون فتح.
  add: [foil]
  timer: 195
  skill: [sealed-roast]
  cue: ينفصل عن العظم بلمسة.
- do: نكشفها ونرفع الحرارة إلى 230 درجة 15 دقيقة.
  timer: 15
  skill: [broil]
  cue: يحمرّ وجه اللحم.
