title: نومبو كانجي
aliases: [شوربة الأرز الرمضانية الهندية, كنجي رمضان, Nombu Kanji]
about: حساء أرز ولحم توزعه مساجد تاميل نادو على الصائمين كل مغرب في رمضان.
course: soup
serves: 5
minutes: {prep: 15, cook: 55}
picture: porridge cream
steps:
- do: نشوّح البصل والقرفة والحلبة والفلفل الأخضر ومعجون الزنجبيل والثوم في زيت جوز الهند 5 دقائق.
  add: [onion 1 (مفروم), cinnamon-stick 1, fenugreek-seed 0.5 tsp, green-chili 2, ginger-garlic-paste 1 tbsp, coconut-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: يلين البصل.
- do: نضيف اللحم والطماطم والنعناع والكركم ونقلّب 6 دقائق.
  add: [minced-lamb 200 g, tomato 1 (مفرومة), mint 10 g, turmeric 0.25 tsp]
  timer: 6
  cue: لا أثر للون الوردي.
- do: نضيف الأرز والماش مغسولين مع الماء والملح، ونطهو بغطاء موارب على نار هادئة 40 دقيقة ونحرّك أحيانًا.
  add: [rice 140 g, moong-dal 50 g, water 1.6 l, salt 1.75 tsp]
  timer: 40
  skill: [simmer]
  cue: يتفتح الأرز وتُهرس الحبة بسهولة.
- do: نضيف حليب جوز الهند ونسخّن 3 دقائق.
  add: [coconut-milk 200 ml]
  timer: 3
  cue: يصير حساء ثخينًا يُشرب.
