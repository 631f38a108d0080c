title: مشروب الخروب
aliases: [خروب بالسكر المحروق, عصير خروب, Egyptian Carob Drink]
about: شراب رمضان ومحلات العصير، يأخذ لونه من سكر يُكرمل مع الخروب قبل الماء.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 10, cook: 25, wait: 240}
picture: cold-drink dark
steps:
- do: نذيب السكر في قدر عميقة على نار متوسطة 6 دقائق.
  add: [sugar 180 g]
  timer: 6
  skill: [caramel]
  cue: يصير كهرمانيًا دون أن يسودّ.
- do: نقلّب فيه الخروب دقيقتين.
  add: [carob 250 g (مجروش)]
  timer: 2
  cue: تفوح رائحته.
- do: نصب الماء الساخن بالتدريج ونحن بعيدون عن الرذاذ، ونغليه بهدوء 15 دقيقة.
  add: [water 1.75 l]
  timer: 15
  skill: [simmer]
  cue: يذوب السكر المتصلب ويغمق الشراب.
- do: نتركه يبرد ثم ننقعه في الثلاجة 4 ساعات، ونصفيه بمصفاة دقيقة.
  wait: 240
