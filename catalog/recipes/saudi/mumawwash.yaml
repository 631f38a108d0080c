title: مموش
aliases: [مموش كويتي, مموش بالروبيان اليابس, Mumawwash]
about: أرز بالماش تعلوه كشنة الروبيان اليابس، من غداء الشتاء في الكويت.
course: main
serves: 4
minutes: {prep: 15, cook: 50, wait: 60}
picture: rice-bowl green
steps:
- do: ننقع الماش والروبيان كلًا وحده ساعة.
  add: [mung-bean 180 g, dried-shrimp 60 g optional]
  wait: 60
  skill: [soak]
- do: نغلي الماش في ماء وفير 15 دقيقة ونصفيه.
  add: [water]
  timer: 15
  skill: [boil]
  cue: يلين دون أن يتفتح.
- do: نشوّح البصل في الزيت مع الثوم والبهارات والروبيان 12 دقيقة، ونرفع نصف الكشنة.
  add: [onion 3 (مفروم), vegetable-oil 4 tbsp, garlic 3, gulf-spice 2 tsp, ground-dried-lime 1 tsp]
  timer: 12
  skill: [saute]
  cue: يتحمر البصل.
- do: نضيف الماش والأرز المغسول والشبت والماء والملح، ونغطي على نار هادئة 20 دقيقة، ثم نزينه بالكشنة.
  add: [basmati-rice 400 g, dill 0.25, water 700 ml, salt 2 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يتفلفل الأرز وينضج الماش حتى تُهرس الحبة بسهولة.
