title: رز بالحمص حجازي
aliases: [رز حمص, رز مديني بالحمص, Hijazi Chickpea Rice]
about: أرز أبيض بالحمص المجروش والمستكة، يُقدَّم في مناسبات مكة والمدينة.
course: main
labels: [guests]
serves: 6
minutes: {prep: 20, cook: 120, wait: 120}
picture: rice-platter cream
steps:
- do: ننقع الحمص المجروش ساعتين.
  add: [chana-dal 200 g]
  wait: 120
  skill: [soak]
- do: نسلق اللحم في الماء مع البصل والهيل والقرفة والشيبة ونرفع الرغوة، ثم نغطيه على نار هادئة 60 دقيقة.
  add: [bone-in-lamb 1.2 kg, water 1.7 l, onion 2 (مفروم), cardamom 6, cinnamon-stick 1, shaiba 1]
  timer: 60
  skill: [boil, skim]
  cue: يبدأ اللحم يلين.
- do: نضيف الحمص مصفى ونطهو تحت الغطاء 35 دقيقة.
  timer: 35
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نضيف الأرز المغسول والملح والسمن والمستكة، ونضبط المرق ليعلو الأرز بعقلة إصبع، وحين يغلي نغطيه على نار هادئة 22 دقيقة.
  add: [basmati-rice 600 g, salt 1 tbsp, ghee 3 tbsp or vegetable-oil, mastic 3]
  timer: 22
  skill: [absorb-rice]
  cue: يجف المرق.
