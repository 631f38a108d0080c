title: نير دوسا
aliases: [رقائق الأرز الهندية, Neer Dosa]
about: معنى اسمها دوسا الماء، رقائق بيضاء طرية من ساحل كارناتاكا.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 24, wait: 300}
equipment: [خلاط, مقلاة غير لاصقة]
picture: pancakes white triangle
steps:
- do: نغسل الأرز وننقعه 5 ساعات ثم نصفيه.
  add: [rice 250 g]
  wait: 300
  skill: [soak]
- do: نطحنه مع جوز الهند وثلث الماء حتى ينعم تمامًا، ثم نخففه بالباقي ونضيف الملح.
  add: [coconut 40 g (مبشور), water 600 ml, salt 0.75 tsp]
  skill: [blend]
- do: نمسح المقلاة الساخنة بزيت جوز الهند، ونسكب مغرفة ونديرها سريعًا، ونغطيها دقيقة دون قلب.
  add: [coconut-oil 2 tbsp]
  timer: 1
  skill: [thin-batter]
  cue: يجف وجهها وتبقى بيضاء.
- do: نطويها مثلثًا، ولا نكدّس الرقائق وهي ساخنة.
