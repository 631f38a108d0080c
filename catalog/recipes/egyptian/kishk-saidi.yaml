title: كشك صعيدي
aliases: [كشك المنيا, Saidi Kishk]
about: كرات من القمح واللبن الحامض تُجفف في شمس الصعيد، ثم تُنقع وتُطبخ بالمرق.
course: main
serves: 4
minutes: {prep: 10, cook: 35, wait: 120}
equipment: [خلاط]
picture: porridge cream
steps:
- do: نشطف الكشك، وننقعه في الماء الدافئ ساعتين.
  add: [kishk 200 g (صعيدي), water 2 cup]
  wait: 120
  skill: [soak]
- do: نحمّر البصل في السمن 12 دقيقة، ونرفع نصفه.
  add: [onion 2 (مفروم), ghee 3 tbsp or vegetable-oil]
  timer: 12
  skill: [brown]
  cue: يصير بنيًا فاتحًا.
- do: نخلط الكشك بمائه في الخلاط، ونصبه على البصل مع المرق، ونقلّبه على نار هادئة 20 دقيقة.
  add: [chicken-stock 3 cup]
  timer: 20
  skill: [blend, simmer]
  cue: تلين حبيباته ويثخن الخليط.
- do: نتبّله بالفلفل الأسود، ونتذوقه قبل الملح، ونزيّنه بالبصل المرفوع.
  add: [black-pepper 0.5 tsp, salt]
