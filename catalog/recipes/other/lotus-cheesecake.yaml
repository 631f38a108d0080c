title: تشيز كيك اللوتس
aliases: [تشيز كيك لوتس, حلى اللوتس, حلا اللوتس, حلى لوتس بارد, Lotus Biscoff Cheesecake]
about: حلى بارد يتماسك في الثلاجة، في قاعدته وحشوته ووجهه طعم اللوتس.
course: sweet
labels: [guests]
serves: 10
minutes: {prep: 25, cook: 1, wait: 390}
equipment: [مضرب كهربائي, قالب بقاعدة متحركة 20 سم]
picture: cake golden
steps:
- do: نطحن بسكويت اللوتس ونبلّله بالزبدة، ونكبسه في قاع القالب بأسفل كأس.
  add: [lotus-biscuit 220 g, butter 80 g (مذابة)]
- do: نخفق الجبن الكريمي مع زبدة اللوتس والسكر البودرة حتى ينعم.
  add: [cream-cheese 450 g (قوالب كاملة الدسم), biscuit-spread 150 g, powdered-sugar 50 g]
- do: نخفق الكريمة وحدها حتى تشتد، ونطويها في الخليط ونسوّيه فوق القاعدة.
  add: [whipping-cream 250 ml (باردة)]
  skill: [whip-cream, fold]
- do: نغطي القالب ونتركه في الثلاجة 6 ساعات.
  wait: 360
  skill: [set]
- do: ندفئ زبدة اللوتس فوق ماء ساخن دقيقة، ونسكبها على الوجه ونميل القالب لتنتشر.
  add: [biscuit-spread 120 g]
  timer: 1
  skill: [melt]
  cue: تسيل وهي فاترة لا ساخنة.
- do: نبرّده 30 دقيقة أخرى، ثم نفك الطوق.
  wait: 30
